import { useAnnouncement } from '../../comp/screen-reader-hooks.js'
import { useSession } from '../../comp/services.js'
import {
    describeNotice,
    describePlaybackError,
    describePosition,
    FINISHED_TEXT,
    STALL_TEXT,
    UNSUPPORTED_AUDIO_TEXT,
} from './player-text.js'
import { usePlaybackTitle } from './use-playback-title.js'

export function PlayerAnnouncer() {
    const session = useSession()
    const { lastSeek, notice } = session
    const error = describePlaybackError(session)

    useAnnouncement(usePlaybackTitle())
    useAnnouncement(lastSeek && describePosition(lastSeek, session.recording !== null), lastSeek)
    useAnnouncement(notice && describeNotice(notice), notice)
    useAnnouncement(error ? error.title : session.isStalled && STALL_TEXT)
    useAnnouncement(session.hasUnsupportedAudio && UNSUPPORTED_AUDIO_TEXT)
    useAnnouncement(session.hasEnded && FINISHED_TEXT)
    return null
}
