/** What the call views ask their host to do. Omitting an optional action hides its control. */
export interface CallActions {
  answerCall: (options: { isCameraOn: boolean }) => void;
  /** Declines, cancels or hangs up. */
  endCall: () => void;
  setMuted: (isMuted: boolean) => void;
  setCameraOn: (isCameraOn: boolean) => void;
  switchToEconomy: () => void;
  /** Places a new call with the finished call's contact and mode. */
  redialCall: () => void;
  /** Closes a finished call. */
  dismissCall: () => void;
  setSpeakerOn?: (isSpeakerOn: boolean) => void;
  switchCamera?: () => void;
  switchToPushToTalk?: () => void;
  /** Hides the view while the call continues. */
  leaveScreen?: () => void;
}
