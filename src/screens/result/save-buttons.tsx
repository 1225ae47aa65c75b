import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import type { StyleProp, ViewStyle } from 'react-native';

import type { SaveStatus } from './use-output-saving';
import { useOutputSaving } from './use-output-saving';
import type { Output } from '../../model/output';
import { Button } from '../../ui/components/button';
import { IconButton } from '../../ui/components/icon-button';

interface SaveButtonProps {
  outputs: readonly Output[];
  labels: Record<SaveStatus, string>;
}

export function SaveButton({
  outputs,
  labels,
  style,
}: SaveButtonProps & { style: StyleProp<ViewStyle> }) {
  const { status, saveOutputs } = useOutputSaving(outputs);

  return (
    <Button
      label={labels[status]}
      variant="secondary"
      icon={status === 'saved' ? Check : Download}
      isBusy={status === 'saving'}
      onPress={saveOutputs}
      style={style}
    />
  );
}

/** The same action, over a picture. */
export function SaveIconButton({ outputs, labels }: SaveButtonProps) {
  const { status, saveOutputs } = useOutputSaving(outputs);

  return (
    <IconButton
      label={labels[status]}
      variant={status === 'saved' ? 'accent' : 'media'}
      icon={status === 'saved' ? Check : Download}
      isBusy={status === 'saving'}
      onPress={saveOutputs}
    />
  );
}
