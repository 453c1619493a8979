import type { PropsWithChildren, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { AppText } from '../ui/AppText';

export interface FieldProps<Form extends FieldValues, Value> {
  control: Control<Form, unknown, unknown>;
  name: FieldPathByValue<Form, Value>;
  label: string;
  hint?: string;
}

export interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  ref: RefCallBack;
  error: string | undefined;
}

export function useField<Form extends FieldValues, Value>({
  control,
  name,
}: FieldProps<Form, Value>): BoundField<Value> {
  const { field, fieldState } = useController({ control, name });
  return { ...field, error: fieldState.error?.message };
}

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText size="label">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" size="small" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText size="small" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
