import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRADIENTS } from '../../theme/tokens';
import { Text } from '../text/Text';
import { getInitials } from './getInitials';

interface AvatarProps {
  name: string;
  size?: number;
  /** An image that replaces the initials. */
  children?: ReactNode;
}

export function Avatar({ name, size = 44, children }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      {children || (
        <LinearGradient colors={GRADIENTS.avatar} style={styles.initialsBackground}>
          <Text
            tone="white"
            weight="semibold"
            allowFontScaling={false}
            style={{ fontSize: size * 0.39, lineHeight: size * 0.6 }}
          >
            {getInitials(name)}
          </Text>
        </LinearGradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  initialsBackground: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
