import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '../../ui/components/button';
import { MessageView, RingIcon } from '../../ui/components/message-view';
import { Screen } from '../../ui/components/screen';
import { strings } from '../../ui/strings';

/** Shown for an unknown route, a deleted job and a closed editor. */
export function NotFoundScreen() {
  return (
    <Screen>
      <MessageView
        illustration={<RingIcon icon={SearchX} />}
        title={strings.root.notFoundTitle}
        message={strings.root.notFoundMessage}
      >
        <Button label={strings.root.goHome} onPress={() => router.dismissTo('/')} />
      </MessageView>
    </Screen>
  );
}
