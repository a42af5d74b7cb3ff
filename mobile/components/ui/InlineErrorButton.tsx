import { useState } from 'react';
import { getErrorMessage } from '@/utils/toast';
import { Button, type ButtonProps } from './Button';
import { ErrorText } from './TextLines';

/** Shows its failure above itself. A toast would be hidden behind a sheet. */
export function InlineErrorButton(buttonProps: ButtonProps) {
  const [errorMessage, setErrorMessage] = useState<string>();
  return (
    <>
      <ErrorText message={errorMessage} />
      <Button {...buttonProps} onError={(error) => setErrorMessage(getErrorMessage(error))} />
    </>
  );
}
