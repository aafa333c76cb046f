export type AppErrorCode =
  | 'backup_code_malformed'
  | 'backup_code_unknown'
  | 'backup_damaged'
  | 'backup_locked_out'
  | 'biometrics_failed'
  | 'blob_missing'
  | 'call_in_progress'
  | 'camera_unavailable'
  | 'caption_too_long'
  | 'contact_blocked'
  | 'contact_in_call'
  | 'contact_not_found'
  | 'crypto_self_test_failed'
  | 'decryption_failed'
  | 'desktop_code_expired'
  | 'desktop_code_not_recognized'
  | 'desktop_limit_reached'
  | 'file_too_large'
  | 'file_unreadable'
  | 'identity_moved'
  | 'invite_for_desktop'
  | 'invite_incomplete'
  | 'invite_invalid'
  | 'invite_limit_reached'
  | 'invite_not_recognized'
  | 'invite_own'
  | 'keychain_unavailable'
  | 'label_required'
  | 'label_too_long'
  | 'link_unsupported'
  | 'malformed_data'
  | 'message_empty'
  | 'message_too_long'
  | 'microphone_denied'
  | 'microphone_unavailable'
  | 'not_enough_space'
  | 'note_body_too_long'
  | 'note_empty'
  | 'note_title_too_long'
  | 'passphrase_too_short'
  | 'passphrase_wrong'
  | 'photo_unsupported'
  | 'profile_photo_unusable'
  | 'playback_blocked'
  | 'playback_failed'
  | 'quota_exceeded'
  | 'recording_too_short'
  | 'server_refused'
  | 'server_unreachable'
  | 'storage_corrupt'
  | 'storage_write_failed'
  | 'unsupported_version'
  | 'vault_locked'
  | 'vault_locked_out'
  | 'vault_pin_malformed'
  | 'vault_storage_full'
  | 'video_unsupported'
  | 'viewer_missing'
  | 'wifi_lost';

/**
 * An expected failure. The UI maps `code` to the user's words. `message` is technical, goes to the
 * crash log, and must contain no message text, label or key.
 */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: AppErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
