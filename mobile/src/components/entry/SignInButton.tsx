import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { describeError } from '../../utils/describeError';
import { Button, Notice } from '../ui';

type SignInButtonProps = { label: string; onPress: () => void; isPending: boolean; error: Error | null };

/** Unlike `WriteButton` it stays enabled while the server is unreachable, and asks to try again. */
export function SignInButton({ label, onPress, isPending, error }: SignInButtonProps) {
  return (
    <View style={styles.container}>
      {error && <Notice tone="error" message={describeError(error)} />}
      <Button label={label} onPress={onPress} loading={isPending} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
