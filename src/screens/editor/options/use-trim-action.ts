import type { EditorSession } from '../../../stores/editor-session';
import { strings } from '../../../ui/strings';
import { useOptions } from '../use-options';

/** Returns `createTrimAction`, whose notice action moves the end so that `durationMs` is kept. */
export function useTrimAction(
  session: EditorSession,
): (durationMs: number) => { label: string; onPress: () => void } {
  const { options, selectOptions } = useOptions(session);

  return (durationMs) => ({
    label: strings.editor.options.formatKeepDuration(durationMs),
    onPress: () => selectOptions({ trimEndMs: options.trimStartMs + durationMs }),
  });
}
