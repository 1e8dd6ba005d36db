import { DAY, HOUR, MINUTE, retryTimeOf, type SignInProblem } from '@vrelo/core';
import { clsx } from 'clsx';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/theme';
import { useNow } from '@/hooks/time';

/** On a shorter screen the picture would push the button under the keyboard. */
const ROOMY_HEIGHT = 800;

interface SignInStepProps {
  icon: IconName;
  title: string;
  lead: string;
  field: ReactNode;
  problem: SignInProblem | null;
  /** What the server answered, which may say how long to wait. */
  error: unknown;
  children: ReactNode;
}

export function SignInStep({
  icon,
  title,
  lead,
  field,
  problem,
  error,
  children,
}: SignInStepProps) {
  const hasLargeText = useHasLargeText();
  const hasRoom = useWindowDimensions().height >= ROOMY_HEIGHT && !hasLargeText;
  const scroller = useRef<ScrollView>(null);
  const headingHeight = useRef(0);

  // The system keeps only the field above the keyboard. Its message must be seen too.
  useEffect(() => {
    if (problem) scroller.current?.scrollTo({ y: headingHeight.current, animated: false });
  }, [problem]);

  return (
    <ScrollView
      ref={scroller}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="w-full max-w-[440px] gap-4 self-center px-7 pb-6 pt-1"
    >
      <View
        className="gap-3"
        onLayout={({ nativeEvent }) => (headingHeight.current = nativeEvent.layout.height)}
      >
        {hasRoom && (
          <View className="mb-1 mt-2">
            <IconDisc icon={icon} size="large" />
          </View>
        )}
        <Text role="heading" variant={hasLargeText ? 'section' : 'title'} maxFontSizeMultiplier={2}>
          {title}
        </Text>
        <Text tone="muted">{lead}</Text>
      </View>
      {field}
      {problem && <Problem problem={problem} error={error} />}
      {children}
    </ScrollView>
  );
}

function Problem({ problem, error }: { problem: SignInProblem; error: unknown }) {
  const { t } = useTranslation('account');
  const now = useNow();
  const retryAt = retryTimeOf(error) ?? 0;
  const wait = retryAt - now;
  // No allowance takes longer to come back, so any other wait means that the phone's clock is wrong.
  if (wait <= 0 || wait > DAY + HOUR) return <InlineError message={t(`problem.${problem}`)} />;
  const message =
    wait < 2 * HOUR
      ? t('waitMinutes', { count: Math.ceil(wait / MINUTE) })
      : t('waitHours', { count: Math.ceil(Math.min(wait, DAY) / HOUR) });
  return <InlineError message={message} />;
}

interface FieldFrameProps {
  isInvalid: boolean;
  hasFocus: boolean;
  className: string;
  children: ReactNode;
}

export function FieldFrame({ isInvalid, hasFocus, className, children }: FieldFrameProps) {
  const calmEdge = hasFocus ? 'border-accent' : 'border-muted/60';
  return (
    <View
      className={clsx(
        'flex-row items-center justify-center bg-card',
        // The padding gives way to the thicker edge, so that nothing moves.
        hasFocus ? 'border-2' : 'border p-px',
        isInvalid ? 'border-danger-ink' : calmEdge,
        className,
      )}
    >
      {children}
    </View>
  );
}
