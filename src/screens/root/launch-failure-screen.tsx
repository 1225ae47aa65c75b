import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { useStores } from '../../stores/stores-context';
import { Button } from '../../ui/components/button';
import { MessageView, RingIcon } from '../../ui/components/message-view';
import { Screen } from '../../ui/components/screen';
import { strings } from '../../ui/strings';
import { useActionRunner } from '../shared/use-action-runner';

export function LaunchFailureScreen() {
  const { launch } = useStores();
  const runAction = useActionRunner();

  return (
    <Screen>
      <MessageView
        illustration={<RingIcon icon={DatabaseZap} />}
        title={strings.root.launchFailedTitle}
        message={strings.root.launchFailedMessage}
      >
        <Button
          label={strings.common.retry}
          icon={RotateCcw}
          onPress={() => runAction(launch.launchApp())}
        />
      </MessageView>
    </Screen>
  );
}
