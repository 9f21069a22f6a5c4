/** A labelled input on an ink line, with its error beneath. */
import { View } from 'react-native';
import { AppText, Rule } from '@/components/ui';
import { FieldError } from './FieldError';
import { PlainInput, type PlainInputProps } from './PlainInput';

interface TextFieldProps extends PlainInputProps {
  error?: string;
  /** Keeps `label` for screen readers only, where the screen's title already names the field. */
  isLabelHidden?: boolean;
}

export function TextField({ error, isLabelHidden = false, ...inputProps }: TextFieldProps) {
  return (
    <View>
      {!isLabelHidden && (
        <AppText variant="label" color="faded">
          {inputProps.label}
        </AppText>
      )}
      <PlainInput {...inputProps} />
      <Rule color={error ? 'danger' : 'ink'} />
      <FieldError message={error} />
    </View>
  );
}
