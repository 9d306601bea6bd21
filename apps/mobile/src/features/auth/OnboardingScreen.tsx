import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { LanguageButton } from '@/ui/LanguageButton';
import { Column, Row } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { makeStyles, radius } from '@/ui/theme';
import { Illustration } from './Illustration';

const SLIDES = ['box', 'table', 'swap'] as const;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [step, setStep] = useState(0);
  const slide = SLIDES[step] ?? 'box';
  const footer = (
    <>
      {step < SLIDES.length - 1 ? (
        <Button label={t('auth.next')} onPress={() => setStep(step + 1)} />
      ) : (
        <Button label={t('auth.signUp')} onPress={() => router.push('/sign-up')} />
      )}
      <Button kind="soft" label={t('auth.signIn')} onPress={() => router.push('/sign-in')} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Row justify="flex-end">
        <LanguageButton />
      </Row>
      <Column gap="lg" justify="center" style={styles.slide}>
        <Illustration step={step} />
        <Text variant="title" centered>
          {t(`auth.slides.${slide}.title`)}
        </Text>
        <Text tone="muted" centered>
          {t(`auth.slides.${slide}.text`)}
        </Text>
        <Row justify="center" aria-hidden>
          {SLIDES.map((name) => (
            <View key={name} style={[styles.dot, name === slide && styles.current]} />
          ))}
        </Row>
      </Column>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  slide: { flexGrow: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.control },
  current: { width: 24, backgroundColor: colors.brand },
}));
