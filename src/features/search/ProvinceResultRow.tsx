import type { ReactElement } from 'react';

import { ListItem } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { getLocalizedName } from '../../lib/format';
import type { Province } from '../../services/api/types';

export function ProvinceResultRow({ province, onPress }: { province: Province; onPress: () => void }): ReactElement {
  const language = useLanguage();
  return (
    <ListItem
      icon="location"
      title={getLocalizedName(province, language)}
      subtitle={language === 'en' ? province.name : province.nameEn}
      hasChevron
      onPress={onPress}
    />
  );
}
