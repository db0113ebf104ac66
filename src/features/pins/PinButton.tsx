import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button, IconButton } from '../../components/ui';
import type { Point } from '../../services/api/types';
import { usePinToggle } from './usePinToggle';

const PIN_APPEARANCE = { icon: 'bookmark-outline', labelKey: 'points.pin.add' } as const;
const UNPIN_APPEARANCE = { icon: 'bookmark', labelKey: 'points.pin.remove' } as const;

export function PinButton({ point, style }: { point: Point; style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const { isPinned, togglePin } = usePinToggle(point);
  const { icon, labelKey } = isPinned ? UNPIN_APPEARANCE : PIN_APPEARANCE;
  return <Button variant="secondary" icon={icon} label={t(labelKey)} onPress={togglePin} style={style} />;
}

export function PinIconButton({ point }: { point: Point }): ReactElement {
  const { t } = useTranslation();
  const { isPinned, togglePin } = usePinToggle(point);
  const { icon, labelKey } = isPinned ? UNPIN_APPEARANCE : PIN_APPEARANCE;
  return <IconButton icon={icon} color={isPinned ? 'accent' : 'text'} label={t(labelKey)} onPress={togglePin} />;
}
