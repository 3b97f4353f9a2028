import { EventEmitter } from "node:events";
import axios from "axios";
import { useEffect, useState } from "react";
import { Platform, View } from "react-native";

const FAKE_DURATION_SEC = 2_700;

/** Fetches its source and emits events in the order of the native players. Tests move its clock. */
class FakeVideoPlayer {
  status = "idle";
  playing = false;
  currentTime = 0;
  duration = 0;
  isExternalPlaybackActive = false;
  videoTrack = null;
  audioTrack = null;
  subtitleTrack = null;
  availableAudioTracks = [];
  availableSubtitleTracks = [];

  uri = null;
  /** The body of the response to `uri`. */
  content = null;
  rate = 1;
  isPlayRequested = false;
  isReleased = false;
  events = new EventEmitter();

  set playbackRate(rate) {
    this.rate = rate;
    if (Platform.OS === "ios") this.play();
  }

  addListener(name, listener) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  play() {
    this.applyState({ isPlayRequested: true });
  }

  pause() {
    this.applyState({ isPlayRequested: false });
  }

  async replaceAsync({ uri }) {
    this.applyState({ uri, content: null, currentTime: 0, duration: 0, status: "loading" });
    Object.assign(this, { audioTrack: null, subtitleTrack: null });
    this.emitEvent("sourceChange", { source: { uri } });
    void this.loadSource(uri);
  }

  advanceTo(currentTime) {
    this.currentTime = currentTime;
    this.emitEvent("timeUpdate", { currentTime });
  }

  playToEnd() {
    this.advanceTo(this.duration);
    if (Platform.OS === "ios") this.pause();
    this.emitEvent("playToEnd");
  }

  setExternalPlayback(isExternalPlaybackActive) {
    this.isExternalPlaybackActive = isExternalPlaybackActive;
    this.emitEvent("isExternalPlaybackActiveChange", { isExternalPlaybackActive });
  }

  applyState(changes) {
    if (this.isReleased) throw new Error("Cannot use a shared object that was already released");
    const { status: oldStatus, playing: wasPlaying } = this;
    Object.assign(this, changes);
    this.playing = this.isPlayRequested && this.status === "readyToPlay";
    if (this.status !== oldStatus) this.emitEvent("statusChange", { status: this.status });
    if (this.playing !== wasPlaying) this.emitEvent("playingChange", { isPlaying: this.playing });
  }

  /** Native events never arrive inside the call that caused them. */
  emitEvent(name, payload = undefined) {
    void Promise.resolve().then(() => this.events.emit(name, payload));
  }

  async loadSource(uri) {
    const response = await axios({ url: uri, proxy: false, responseType: "text" }).catch(
      () => null,
    );
    if (this.isReleased || this.uri !== uri) return;
    const isMatroska = response?.headers["content-type"] === "video/x-matroska";
    if (!response || (isMatroska && Platform.OS === "ios")) {
      this.applyState({ status: "error" });
      return;
    }
    const { availableAudioTracks, availableSubtitleTracks } = this;
    this.emitEvent("sourceLoad", {
      availableVideoTracks: [],
      availableAudioTracks,
      availableSubtitleTracks,
    });
    this.applyState({ status: "readyToPlay", content: response.data, duration: FAKE_DURATION_SEC });
  }
}

let latestPlayer: FakeVideoPlayer | undefined;

/** The player of the Player screen, or undefined while the phone shows no video. */
export function findPlayer() {
  return latestPlayer?.isReleased ? undefined : latestPlayer;
}

function createPlayer(setUp) {
  latestPlayer = new FakeVideoPlayer();
  setUp?.(latestPlayer);
  return latestPlayer;
}

export function useVideoPlayer(_source, setUp) {
  const [player] = useState(() => createPlayer(setUp));
  useEffect(() => () => player.applyState({ isReleased: true }), [player]);
  return player;
}

export function VideoView() {
  return <View />;
}

export { View as VideoAirPlayButton };
