import type { ReactElement } from 'react';

import { IconLabel } from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import { joinDetails } from '../../lib/format';
import { isReadingStale } from '../../lib/staleness';
import { formatDuration, formatTimestamp, MINUTE_MS, toEpochMs, type Instant } from '../../lib/time';
import type { Tone } from '../../theme';

interface ReadingTimeProps {
  readAt: Instant;
  /** The wording while the reading is current. A stale one reads "Last updated". */
  labelKey?: 'points.readAt' | 'points.sign.checkedAt';
  tone?: Tone;
}

/** "Read at 17:55 · 10 min ago". */
export function ReadingTime({ readAt, labelKey = 'points.readAt', tone }: ReadingTimeProps): ReactElement {
  const { t, language, now } = useDisplayContext();
  const isStale = isReadingStale(readAt, now);
  const ageMs = now - toEpochMs(readAt);
  const age = ageMs < MINUTE_MS ? t('points.justNow') : t('points.timeAgo', { duration: formatDuration(ageMs, t) });
  const text = joinDetails([
    t(isStale ? 'common.lastUpdated' : labelKey, { time: formatTimestamp(readAt, now, language) }),
    // With no-break spaces, the line wraps before the age and not inside it.
    age.replace(/ /g, '\u00A0'),
  ]);
  return <IconLabel icon={isStale ? 'time-outline' : undefined} tone={tone} text={text} />;
}
