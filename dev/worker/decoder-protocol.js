// FFmpeg blocks its worker while it runs, so the page controls it through a shared Int32Array with these indexes.
export const ControlIndex = { IS_STOPPED: 0, PLAYED_MS: 1 }
export const CONTROL_LENGTH = 2

export const OUTPUT_FRAME_RATE = '30000/1001'
export const OUTPUT_FRAME_MS = 1001 / 30
export const OUTPUT_SAMPLE_RATE = 48_000
export const OUTPUT_CHANNEL_COUNT = 2
