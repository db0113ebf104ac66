import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateView, ResourceFallback } from '../../components/ui';
import { useAreaCodes } from '../../hooks/staff/useAreaCodes';
import type { Resource } from '../../hooks/useResource';
import { OpenMapButton } from './OpenMapButton';

interface StaffListFallbackProps {
  resource: Resource<unknown>;
  skeleton?: ReactElement;
  /** The empty state of an account that has areas. */
  children: ReactElement;
}

/** What a staff list shows in place of rows: loading, failure, no areas, or its empty state. */
export function StaffListFallback({ resource, skeleton, children }: StaffListFallbackProps): ReactElement {
  const { t } = useTranslation();
  const areaCodes = useAreaCodes();
  if (resource.data === undefined) return <ResourceFallback resource={resource} skeleton={skeleton} />;
  if (areaCodes.length > 0) return children;
  return (
    <EmptyStateView icon="map-outline" title={t('staff.noAreas')} message={t('staff.noAreasHint')}>
      <OpenMapButton />
    </EmptyStateView>
  );
}
