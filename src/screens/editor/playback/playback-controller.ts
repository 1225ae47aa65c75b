import type { VideoPlayer } from 'expo-video';
import { clamp } from 'react-native-reanimated';
import { proxy, subscribe } from 'valtio';

import type { ExportOptions } from '../../../model/export-options';
import { MS_PER_SECOND } from '../../../model/units';

export const TIME_UPDATE_INTERVAL_MS = 50;

/** `trimEndMs` is exclusive, so the last kept frame is about this much earlier. */
const LAST_FRAME_OFFSET_MS = 34;

/** Plays the kept range in a loop. `options` is the session's live proxy. */
export class PlaybackController {
  readonly state: { isPlaying: boolean; positionMs: number };
  /** `null` after unmount: a gesture can end later, and a call on a released player throws. */
  private player: VideoPlayer | null = null;
  /** Unlike `state.isPlaying`, stays true when the player stops at the end of the file. */
  private isPlayRequested = false;
  private shouldResumeAfterScrub = false;

  constructor(private readonly options: ExportOptions) {
    this.state = proxy({ isPlaying: false, positionMs: options.trimStartMs });
  }

  /** Returns the function that detaches `player`. */
  attachPlayer(player: VideoPlayer): () => void {
    this.player = player;
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_MS / MS_PER_SECOND;
    this.applyOptions();
    this.seekTo(this.state.positionMs);

    const unsubscribeOptions = subscribe(this.options, () => this.applyOptions());
    const subscriptions = [
      player.addListener('timeUpdate', ({ currentTime }) => this.handleTimeUpdate(currentTime)),
      player.addListener('playToEnd', () => this.handlePlayToEnd()),
      player.addListener('playingChange', ({ isPlaying }) => {
        // Android reports a pause while it buffers after each seek.
        if (isPlaying || player.status !== 'loading') {
          this.state.isPlaying = isPlaying;
        }
      }),
    ];

    return () => {
      this.player = null;
      unsubscribeOptions();
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }

  togglePlayback(): void {
    if (this.state.isPlaying) {
      this.pausePlayback();
    } else {
      this.startPlayback();
    }
  }

  startPlayback(): void {
    if (this.state.positionMs >= this.options.trimEndMs) {
      this.seekTo(this.options.trimStartMs);
    }
    this.isPlayRequested = true;
    this.state.isPlaying = true;
    this.player?.play();
  }

  pausePlayback(): void {
    this.isPlayRequested = false;
    this.state.isPlaying = false;
    this.player?.pause();
  }

  /** Limits `timeMs` to the kept range. */
  seekTo(timeMs: number): void {
    const { trimStartMs, trimEndMs } = this.options;
    this.state.positionMs = clamp(timeMs, trimStartMs, trimEndMs);
    if (this.player !== null) {
      const frameTimeMs = Math.min(this.state.positionMs, trimEndMs - LAST_FRAME_OFFSET_MS);
      this.player.currentTime = frameTimeMs / MS_PER_SECOND;
    }
  }

  /** Until `endScrub`, the player completes a seek before it starts the most recent one. */
  beginScrub({ canResume }: { canResume: boolean }): void {
    this.shouldResumeAfterScrub = canResume && this.state.isPlaying;
    this.pausePlayback();
    this.setScrubbingMode(true);
  }

  endScrub(): void {
    this.setScrubbingMode(false);
    if (this.shouldResumeAfterScrub) {
      this.startPlayback();
    }
  }

  private setScrubbingMode(scrubbingModeEnabled: boolean): void {
    if (this.player !== null) {
      this.player.scrubbingModeOptions = { scrubbingModeEnabled };
    }
  }

  private applyOptions(): void {
    const { isMuted, trimStartMs, trimEndMs } = this.options;
    if (this.player !== null && this.player.muted !== isMuted) {
      this.player.muted = isMuted;
    }
    if (this.state.positionMs < trimStartMs || this.state.positionMs > trimEndMs) {
      this.seekTo(trimStartMs);
    }
  }

  private handleTimeUpdate(currentTimeS: number): void {
    // A paused player reports its previous time until a seek completes.
    if (!this.state.isPlaying) {
      return;
    }
    const timeMs = Math.round(currentTimeS * MS_PER_SECOND);
    if (timeMs >= this.options.trimEndMs) {
      this.seekTo(this.options.trimStartMs);
    } else {
      this.state.positionMs = Math.max(timeMs, this.options.trimStartMs);
    }
  }

  private handlePlayToEnd(): void {
    if (this.isPlayRequested) {
      this.seekTo(this.options.trimStartMs);
      this.startPlayback();
    }
  }
}
