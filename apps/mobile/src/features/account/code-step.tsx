import { isServerError, requestSignInCode } from '@sop/client';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@sop/domain';
import { useIsFocused } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, useState, type ReactNode } from 'react';

import { useSession } from '../../data/client-provider';
import { UserFacingError } from '../../data/format-error';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useAndroidBack } from '../../ui/use-android-back';
import { CodeField } from './code-field';
import type { SignInAddress } from './email-step';
import { FormScreen } from './form-screen';
import { FailureBanner } from './server-failure';
import { useFormAction } from './use-form-action';

/** A new code voids the previous one, so the first email gets time to arrive. */
const RESEND_DELAY_SECONDS = 30;
const MS_PER_SECOND = 1000;

/** Returns the seconds left and a function that restarts the count. It reads the clock, because timers pause in the background. */
function useResendCountdown(): [number, () => void] {
  const { clock } = useServices();
  const [sentAtMs, setSentAtMs] = useState(() => clock.getTime().timeMs);
  const [nowMs, setNowMs] = useState(sentAtMs);
  const elapsedSeconds = Math.floor(Math.max(0, nowMs - sentAtMs) / MS_PER_SECOND);
  const secondsLeft = Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds);
  const isCounting = secondsLeft > 0;
  useEffect(() => {
    if (!isCounting) return;
    const timer = setInterval(() => setNowMs(clock.getTime().timeMs), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [clock, isCounting]);
  return [secondsLeft, () => setSentAtMs(clock.getTime().timeMs)];
}

interface CodeStepProps {
  address: SignInAddress;
  /** Its failure is shown in the form. */
  onSubmit(code: string): Promise<void>;
  onBack(): void;
}

export function CodeStep({ address: { email, serverUrl }, onSubmit, onBack }: CodeStepProps): ReactNode {
  const session = useSession();
  const { submitForm, isBusy, failure, clearFailure } = useFormAction();
  const [code, setCode] = useState('');
  const [secondsLeft, restartCountdown] = useResendCountdown();
  useAndroidBack(useIsFocused(), onBack);

  function submitCode(digits: string): void {
    submitForm(async () => {
      if (digits.length < SIGN_IN_CODE_LENGTH) throw new UserFacingError('Enter all six digits.');
      try {
        await onSubmit(digits);
      } catch (error) {
        if (isServerError(error, 'code_invalid')) setCode('');
        throw error;
      }
    });
  }

  // The field has no maxLength, which would cut pasted text before its spaces are removed.
  function handleChange(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    clearFailure();
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) submitCode(digits);
  }

  async function resendCode(): Promise<void> {
    await requestSignInCode(session, serverUrl, email);
    setCode('');
    restartCountdown();
    showToast('A new code is on its way.');
  }

  const isFieldError =
    failure?.error instanceof UserFacingError || isServerError(failure?.error, 'code_invalid');
  return (
    <FormScreen
      icon={MailCheck}
      title="Check your email"
      message={
        <>
          Enter the code that we sent to{'\n'}
          <Text variant="labelStrong">{email}</Text>
        </>
      }
      onBack={onBack}
    >
      <CodeField
        autoFocus
        label="Six-digit code"
        hint={`It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If it does not arrive, look in your spam folder.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={handleChange}
        error={isFieldError ? failure?.message : null}
      />
      {!isFieldError && <FailureBanner failure={failure} />}
      <Button label="Sign in" isBusy={isBusy} onPress={() => submitCode(code)} />
      <Button
        variant="text"
        label={secondsLeft > 0 ? `Send a new code in ${secondsLeft} s` : 'Send a new code'}
        isDisabled={secondsLeft > 0}
        onPress={() => submitForm(resendCode)}
      />
    </FormScreen>
  );
}
