import type { ReactNode } from 'react';
import { Button, StyleSheet, Text, View } from 'react-native';

import { lightColors } from '@/theme/colors';

export function LockLostNotice(): ReactNode {
  return (
    <View style={styles.container}>
      <Text style={styles.text}>This phone is open in another tab.</Text>
      <Button title="Use it here" color={lightColors.primary} onPress={() => location.reload()} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    backgroundColor: lightColors.background,
  },
  text: { fontFamily: 'AtkinsonHyperlegibleNext-Regular', fontSize: 18 },
});
