import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { ExportBar } from './export-bar';
import { summarizeExport } from './export-summary';
import { OptionNotice } from './options/option-notice';
import { TargetAppButton } from './options/target-app-button';
import { useOptions } from './use-options';
import { planExport } from '../../planner/plan-export';
import type { EditorSession } from '../../stores/editor-session';
import { Screen } from '../../ui/components/screen';
import { strings } from '../../ui/strings';
import { spacing, useColors } from '../../ui/theme';
import { useScrollOverflow } from '../../ui/use-scroll-overflow';
import { ScreenHeader } from '../shared/screen-header';

interface EditorLayoutProps {
  session: EditorSession;
  scrollViewRef?: Ref<ScrollView>;
  /** The preview and the options. They scroll when they do not fit. */
  children: ReactNode;
}

export function EditorLayout({ session, scrollViewRef, children }: EditorLayoutProps) {
  const colors = useColors();
  const { isScrollable, measurementProps } = useScrollOverflow();
  const { options } = useOptions(session);
  const { availableBytes } = useSnapshot(session.state);
  const plan = planExport(session.source, options);
  const missingBytes = availableBytes === null ? 0 : plan.requiredBytes - availableBytes;

  return (
    <Screen>
      <ScreenHeader title={strings.common.modeNames[options.mode]}>
        {options.mode !== 'photo' && <TargetAppButton session={session} />}
      </ScreenHeader>
      {/* A sheet is a React child of this view, which would otherwise consume its first tap to
          dismiss the keyboard. */}
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
        {...measurementProps}
        contentContainerStyle={styles.content}
      >
        {missingBytes > 0 && (
          <OptionNotice
            tone="warning"
            icon={HardDrive}
            message={strings.editor.formatLowStorage(missingBytes)}
          />
        )}
        {children}
      </ScrollView>
      <View style={[styles.divider, isScrollable && { backgroundColor: colors.border }]} />
      <ExportBar session={session} summary={summarizeExport(session.source, options, plan)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  divider: { height: StyleSheet.hairlineWidth },
});
