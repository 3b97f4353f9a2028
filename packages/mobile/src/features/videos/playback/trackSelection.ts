import { isEqual } from "es-toolkit";
import type { AudioTrack, SourceLoadEventPayload, SubtitleTrack, VideoPlayer } from "expo-video";

/** The embedded tracks that the user chose. The player resets them with every new source. */
export class TrackSelection {
  private readonly player: VideoPlayer;
  private audioTrack: AudioTrack | null = null;
  private subtitleTrack: SubtitleTrack | null = null;

  constructor(player: VideoPlayer) {
    this.player = player;
  }

  selectAudioTrack(track: AudioTrack): void {
    this.audioTrack = track;
    this.player.audioTrack = track;
  }

  selectSubtitleTrack(track: SubtitleTrack | null): void {
    this.subtitleTrack = track;
    this.player.subtitleTrack = track;
  }

  /** Applies the choices to a source that has the same tracks, such as the next episode. */
  restoreTracks({ availableAudioTracks, availableSubtitleTracks }: SourceLoadEventPayload): void {
    const audioTrack = availableAudioTracks.find((track) => isEqual(track, this.audioTrack));
    const subtitleTrack = availableSubtitleTracks.find((track) =>
      isEqual(track, this.subtitleTrack),
    );
    if (audioTrack) this.selectAudioTrack(audioTrack);
    if (subtitleTrack) this.selectSubtitleTrack(subtitleTrack);
  }
}
