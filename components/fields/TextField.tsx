import { useState, type ReactNode } from 'react';
import { FieldFrame, InputBox, type FieldFrameProps } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';

export function TextField({ hint, error, ...props }: FieldFrameProps & TextInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={props.label} hint={hint} error={error}>
      <InputBox isFocused={isFocused} isInvalid={error !== undefined}>
        <TextInput
          returnKeyType="done"
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
        />
      </InputBox>
    </FieldFrame>
  );
}
