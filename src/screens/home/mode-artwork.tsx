import type { ImageContentPosition } from 'expo-image';
import { Image } from 'expo-image';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Play from 'lucide-react-native/icons/play';
import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import balloonsImage from '../../../assets/artwork/balloons.webp';
import lakeImage from '../../../assets/artwork/lake.webp';
import mountainsImage from '../../../assets/artwork/mountains.webp';
import type { Mode } from '../../model/export-options';
import { MediaBadge } from '../../ui/components/media-badge';
import { SegmentBar } from '../../ui/components/segment-bar';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { radius, sizes, spacing, useColors } from '../../ui/theme';

/** Centres the red balloon in a narrow crop. */
const BALLOON_POSITION: ImageContentPosition = { left: '52%' };

const ARTWORK_BY_MODE: Record<Mode, ComponentType> = {
  clips: ClipsArtwork,
  full: FullVideoArtwork,
  photo: PhotoArtwork,
  photoVideo: PhotoVideoArtwork,
};

/** Shows what a mode makes. Sizes are percentages, so that it fills a card of any height. */
export function ModeArtwork({ mode }: { mode: Mode }) {
  const colors = useColors();
  const Artwork = ARTWORK_BY_MODE[mode];

  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors.surfaceRaised }]}>
      <View style={[StyleSheet.absoluteFill, styles.canvas]}>
        <Artwork />
      </View>
    </View>
  );
}

function ClipsArtwork() {
  return (
    <>
      <Picture source={lakeImage} contentPosition="left" style={styles.firstClip}>
        <SegmentBar segmentCount={3} filledCount={1} />
      </Picture>
      <Picture source={lakeImage} contentPosition="right" style={styles.lastClip}>
        <SegmentBar segmentCount={3} filledCount={3} />
      </Picture>
      <Picture source={lakeImage} style={styles.middleClip}>
        <SegmentBar segmentCount={3} filledCount={2} />
      </Picture>
    </>
  );
}

function FullVideoArtwork() {
  const colors = useColors();

  return (
    <Picture source={mountainsImage} style={styles.fullVideo}>
      <View style={[styles.playIcon, { backgroundColor: colors.mediaOverlay }]}>
        <Play color={colors.onMedia} fill={colors.onMedia} size={sizes.iconSmall} />
      </View>
      <AccentBadge label={strings.home.artworkBadges.full} style={styles.sizeBadge} />
    </Picture>
  );
}

function PhotoArtwork() {
  return (
    <Picture source={balloonsImage} contentPosition={BALLOON_POSITION} style={styles.photo}>
      <AccentBadge label={strings.home.artworkBadges.photo} style={styles.resolutionBadge} />
    </Picture>
  );
}

function PhotoVideoArtwork() {
  const colors = useColors();

  return (
    <>
      <Picture
        source={balloonsImage}
        contentPosition={BALLOON_POSITION}
        style={styles.sourcePhoto}
      />
      <ArrowRight color={colors.textMuted} size={sizes.iconSmall} />
      <Picture source={balloonsImage} contentPosition={BALLOON_POSITION} style={styles.photoVideo}>
        <SegmentBar segmentCount={1} filledCount={1} />
        <MediaBadge label={strings.home.artworkBadges.photoVideo} style={styles.durationBadge} />
      </Picture>
    </>
  );
}

interface PictureProps {
  source: number;
  contentPosition?: ImageContentPosition;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function Picture({ source, contentPosition, style, children }: PictureProps) {
  return (
    <View style={[styles.picture, style]}>
      <Image
        source={source}
        contentPosition={contentPosition}
        style={[StyleSheet.absoluteFill, styles.image]}
      />
      {children}
    </View>
  );
}

function AccentBadge({ label, style }: { label: string; style: StyleProp<ViewStyle> }) {
  const colors = useColors();

  return (
    <View style={[styles.accentBadge, { backgroundColor: colors.accent }, style]}>
      <Text variant="label" weight="semibold" color="onAccent" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, minHeight: 104, borderRadius: radius.md, overflow: 'hidden' },
  canvas: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.28)',
  },
  image: { borderRadius: radius.sm },
  firstClip: {
    position: 'absolute',
    left: '8%',
    top: '21%',
    height: '62%',
    aspectRatio: 9 / 16,
    transform: [{ rotate: '-8deg' }],
  },
  middleClip: { height: '74%', aspectRatio: 9 / 16 },
  lastClip: {
    position: 'absolute',
    right: '8%',
    top: '21%',
    height: '62%',
    aspectRatio: 9 / 16,
    transform: [{ rotate: '8deg' }],
  },
  fullVideo: { width: '82%', height: '58%' },
  photo: { width: '74%', maxHeight: '72%', aspectRatio: 1 },
  sourcePhoto: { width: '28%', aspectRatio: 1 },
  photoVideo: { height: '76%', maxWidth: '42%', aspectRatio: 9 / 16 },
  playIcon: { padding: spacing.sm, borderRadius: radius.pill },
  accentBadge: {
    position: 'absolute',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  sizeBadge: { right: -spacing.sm, bottom: -spacing.md },
  resolutionBadge: { right: -spacing.sm, top: -spacing.sm },
  durationBadge: { position: 'absolute', bottom: spacing.xs },
});
