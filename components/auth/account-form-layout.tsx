import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SUBMIT_BUTTON_MARGIN } from '@/components/auth/input-props';
import { AppText, IconTile, ScreenLayout, StackHeader, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';

type AccountFormLayoutProps = {
  title: string;
  icon: IconName;
  tone?: Tone;
  heading: string;
  message: string;
  children: ReactNode;
};

/** The frame of the account forms that a signed-in assessor opens. */
export function AccountFormLayout({
  title,
  icon,
  tone,
  heading,
  message,
  children,
}: AccountFormLayoutProps) {
  const navigation = useNavigation();

  return (
    <ScreenLayout
      width="form"
      header={<StackHeader title={title} onBack={navigation.goBack} />}
      focusedFieldMargin={SUBMIT_BUTTON_MARGIN}
      contentStyle={styles.content}
    >
      <View style={styles.introduction}>
        <IconTile icon={icon} tone={tone} isLarge />
        <AppText variant="heading2" role="heading" align="center" style={styles.heading}>
          {heading}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  heading: { marginTop: spacing.sm },
  message: { alignSelf: 'stretch' },
});
