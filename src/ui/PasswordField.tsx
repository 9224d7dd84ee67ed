import { useState } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(fieldProps: Omit<TextFieldProps, 'label'>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      returnKeyType="go"
      secureTextEntry={!isVisible}
      accessory={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off' : 'eye'}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
