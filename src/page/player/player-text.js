import { DeviceErrorCode } from '../../common/device-error.js'
import { formatDurationInWords } from '../../comp/format.js'
import { NoticeCode, PlayerErrorCode } from '../../player/session.js'
import { OFF_NETWORK_TEXT, PROTECTED_CHANNEL_TEXT } from '../shared/device-text.js'

export const ControlLabel = {
    SKIP_BACK: 'Skip back 7 seconds',
    SKIP_AHEAD: 'Skip ahead 30 seconds',
    PREVIOUS_CHANNEL: 'Previous channel',
    GO_LIVE: 'Go Live',
}
export const FINISHED_TEXT = 'Recording finished'
export const STALL_TEXT = 'Weak Wi-Fi; HD needs a fast connection'
export const UNSUPPORTED_AUDIO_TEXT = "This channel's sound (Dolby AC-4) can't be played"

const NO_RESPONSE_ERROR = {
    title: "The tuner isn't answering",
    message: 'Check that it is switched on and on this network.',
}
const CHANNEL_ERRORS_BY_CODE = {
    [DeviceErrorCode.PROTECTED]: { icon: 'lock', title: PROTECTED_CHANNEL_TEXT, canRetry: false },
    [DeviceErrorCode.TUNERS_BUSY]: {
        title: 'All tuners are in use',
        message: 'Stop a recording or another viewer, then try again.',
    },
    [DeviceErrorCode.NO_SIGNAL]: {
        title: 'No signal on this channel',
        message: 'Check the antenna or cable, or try another channel.',
    },
    [DeviceErrorCode.SCAN_IN_PROGRESS]: { title: 'The tuner is busy scanning for channels', message: 'Try again shortly.' },
    [DeviceErrorCode.NOT_FOUND]: {
        title: 'The tuner no longer has this channel',
        message: 'Refresh its lineup in Settings.',
    },
    [DeviceErrorCode.TIMEOUT]: NO_RESPONSE_ERROR,
    [DeviceErrorCode.UNREACHABLE]: NO_RESPONSE_ERROR,
    [PlayerErrorCode.OFF_NETWORK]: {
        icon: 'wifiOff',
        title: OFF_NETWORK_TEXT,
        message: 'Playback continues when you are back on its Wi-Fi.',
        canRetry: false,
    },
    [PlayerErrorCode.STORAGE_FAILURE]: {
        title: 'Not enough storage to play live TV',
        message: 'Free some storage, then try again.',
    },
    [PlayerErrorCode.ENGINE_FAILURE]: {
        title: 'The video stopped playing',
        message: 'Its format may not be supported on this device.',
    },
}

const NO_SERVER_RESPONSE_ERROR = {
    title: "The DVR server isn't answering",
    message: 'Check that it is switched on and reachable.',
}
const RECORDING_ERRORS_BY_CODE = {
    ...CHANNEL_ERRORS_BY_CODE,
    [DeviceErrorCode.PROTECTED]: {
        icon: 'lock',
        title: "This recording is copy-protected and can't be played",
        canRetry: false,
    },
    [DeviceErrorCode.NOT_FOUND]: { title: 'This recording is no longer on the DVR server', canRetry: false },
    [DeviceErrorCode.TUNERS_BUSY]: { title: 'The DVR server is busy', message: 'Try again shortly.' },
    [DeviceErrorCode.DVR_FAILURE]: { title: "The DVR server can't play this recording now", message: 'Try again shortly.' },
    [DeviceErrorCode.TIMEOUT]: NO_SERVER_RESPONSE_ERROR,
    [DeviceErrorCode.UNREACHABLE]: NO_SERVER_RESPONSE_ERROR,
    [PlayerErrorCode.OFF_NETWORK]: { icon: 'wifiOff', title: OFF_NETWORK_TEXT, message: 'Connect to its Wi-Fi or VPN.' },
}
const UNREADABLE_STREAM_ERROR = {
    title: "The device didn't send playable video",
    message: 'Restart it if this keeps happening.',
}

/** Returns `{ icon, title, message, canRetry }`, or null if the session has no error. */
export function describePlaybackError({ errorCode, recording }) {
    if (errorCode === null) return null
    const errorsByCode = recording ? RECORDING_ERRORS_BY_CODE : CHANNEL_ERRORS_BY_CODE
    return { icon: 'warning', canRetry: true, ...(errorsByCode[errorCode] ?? UNREADABLE_STREAM_ERROR) }
}

const TEXTS_BY_NOTICE_CODE = {
    [NoticeCode.AT_LIVE_EDGE]: 'Live',
    [NoticeCode.PLAYHEAD_EVICTED]: 'The buffer is full, so your place moved to the oldest video kept',
    [NoticeCode.STORAGE_LOW]: 'Storage is low, so less can be paused and rewound',
    [NoticeCode.PROTECTED_CHANNEL]: PROTECTED_CHANNEL_TEXT,
}

export function describeNotice({ code, missedMs }) {
    return code === NoticeCode.GAP_CROSSED ? `Missed ${formatDurationInWords(missedMs)} here` : TEXTS_BY_NOTICE_CODE[code]
}

export function describePosition({ isLive, playheadMs, liveEdgeMs }, isRecording) {
    if (isRecording) return `${formatDurationInWords(playheadMs)} of ${formatDurationInWords(liveEdgeMs)}`
    return isLive ? 'Live' : `${formatDurationInWords(liveEdgeMs - playheadMs)} behind live`
}
