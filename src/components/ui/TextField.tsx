import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconLabel } from './IconLabel';
import { InputBox, type InputBoxProps } from './InputBox';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Typography variant="labelStrong" aria-hidden>
        {label}
      </Typography>
      <InputBox aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
      {error ? <IconLabel icon="alert-circle" tone="critical" text={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
