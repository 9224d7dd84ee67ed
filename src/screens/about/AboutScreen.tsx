import Constants from 'expo-constants';

import { goBack } from '../../navigation/go-back';
import { BrandMark } from '../../ui/BrandMark';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const PRIVACY_TOPICS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'phone-portrait',
    title: 'Stays on your phone',
    text: 'Your records, cycles, drawings and drafts. They leave only when you back up, export or share them. Back up before you delete the app or change phones.',
  },
  {
    icon: 'cloud-upload',
    title: 'Goes to Firebase',
    text: 'Your email and password, to sign you in, and a copy of your journal each time you back up. The five newest copies are kept, and no other account can read them. Firebase is run by Google.',
  },
  {
    icon: 'bug',
    title: 'Goes to Bugsnag',
    text: 'If something breaks: where in the app it happened, technical details of your phone, and your account’s random id. Never your notes or your email.',
  },
];

export function AboutScreen() {
  return (
    <Screen title="About" onBack={goBack}>
      <Column gap="xxs" align="center">
        <BrandMark />
        <Text variant="display">Courtjot</Text>
        <Text color="muted">Version {Constants.expoConfig?.version}</Text>
      </Column>
      <Section title="Your privacy">
        {PRIVACY_TOPICS.map(({ icon, title, text }) => (
          <Card key={title} gap="xs">
            <Row>
              <IconTile icon={icon} color="success" />
              <Text variant="label">{title}</Text>
            </Row>
            <Text>{text}</Text>
          </Card>
        ))}
      </Section>
    </Screen>
  );
}
