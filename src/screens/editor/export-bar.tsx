import { Redirect } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExportSummary } from './export-summary';
import type { EditorSession } from '../../stores/editor-session';
import { Button } from '../../ui/components/button';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { spacing } from '../../ui/theme';
import { getJobHref } from '../shared/navigation';
import { useActionRunner } from '../shared/use-action-runner';

/** The bar is pinned, so larger text would leave the options no room to scroll in. */
const MAX_FONT_SCALE = 1.3;

interface ExportBarProps {
  session: EditorSession;
  summary: ExportSummary;
}

export function ExportBar({ session, summary }: ExportBarProps) {
  const runAction = useActionRunner();
  const [isJobQueued, setIsJobQueued] = useState(false);

  async function exportDraft(): Promise<void> {
    if (await session.exportDraft()) {
      setIsJobQueued(true);
    }
  }

  return (
    <View style={styles.bar}>
      {/* Redirect replaces only this screen, never one that the user moved to in the meantime. */}
      {isJobQueued && <Redirect href={getJobHref(session.id)} />}
      <View accessible aria-live="polite" style={styles.summary}>
        <Text
          variant="heading"
          color={summary.status === 'blocked' ? 'danger' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isTabular
        >
          {summary.headline}
        </Text>
        <Text
          variant="caption"
          color={summary.status === 'warning' ? 'warning' : 'textMuted'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {summary.detail}
        </Text>
      </View>
      <Button
        label={strings.editor.export}
        trailingIcon={ArrowRight}
        disabled={summary.status === 'blocked'}
        onPress={() => runAction(exportDraft(), strings.editor.exportFailed)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    marginHorizontal: spacing.screen,
  },
  summary: { flex: 1 },
  button: { minWidth: '40%' },
});
