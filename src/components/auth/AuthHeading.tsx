import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { BrandMark, Text } from '../ui';

interface AuthHeadingProps {
  title: string;
  message?: string;
}

export function AuthHeading({ title, message }: AuthHeadingProps) {
  return (
    <View style={styles.heading}>
      <BrandMark size={48} />
      <Text role="heading" variant="display" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md, padding: spacing.sm },
});
