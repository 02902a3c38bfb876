import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/Buttons/ActionButton';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';

export function SignedOutAccount() {
  const navigation = useNavigation();
  return (
    <>
      <ScreenBody>
        <EmptyState
          title="Take your progress with you"
          message="An account is free and optional. Without one, your progress stays on this device."
        />
        <RowGroup>
          <ListRow
            icon="upload-cloud"
            title="Backed up as you go"
            subtitle="Scores, bookmarks and your checklist"
          />
          <ListRow
            icon="tablet"
            title="On your phone and tablet"
            subtitle="Your purchases follow you too"
          />
          <ListRow
            icon="wifi-off"
            title="Still works offline"
            subtitle="It catches up when you have a signal"
          />
        </RowGroup>
      </ScreenBody>
      <ScreenFooter
        primary={
          <ActionButton label="Create account" onPress={() => navigation.navigate('SignUp')} />
        }
        secondary={
          <ActionButton
            label="Sign in"
            variant="secondary"
            style={styles.signIn}
            onPress={() => navigation.navigate('SignIn')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  signIn: { flexGrow: 1 },
});
