import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import type { User } from '../../types/generated';

export default function Profile({
  user: { displayName, email },
}: {
  user: User;
}): ReactElement {
  return (
    <View style={styles.profile}>
      <Avatar name={displayName || email} size={80} />
      <View accessible style={styles.text}>
        {displayName ? (
          <AppText variant="section" isCentered>
            {displayName}
          </AppText>
        ) : null}
        <AppText variant="detail" color="mutedText" isCentered>
          {email}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: 12, paddingVertical: 8 },
  text: { alignSelf: 'stretch', gap: 2 },
});
