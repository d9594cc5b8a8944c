import { Card, Section, Text } from '../ui';

interface NoteSectionProps {
  title: string;
  text: string;
}

/** Renders nothing when `text` is empty. */
export function NoteSection({ title, text }: NoteSectionProps) {
  return text ? (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  ) : null;
}
