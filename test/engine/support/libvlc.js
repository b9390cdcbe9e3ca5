// Bindings to the system's libVLC 3.

import { promisify } from 'node:util'
import koffi from 'koffi'

// Asynchronous calls run on a stack of koffi's own, and libVLC needs more than its default.
koffi.config({ async_stack_size: 1024 * 1024 })
const library = koffi.load('libvlc.so.5')

koffi.struct('TrackDescription', { id: 'int', name: 'const char *', next: 'void *' })

export const CALLBACK_TYPES = {
    event: koffi.proto('void EventCallback(void *event, void *opaque)'),
    lockPicture: koffi.proto('void *LockCallback(void *opaque, void *planes)'),
    displayPicture: koffi.proto('void DisplayCallback(void *opaque, void *picture)'),
    audioControl: koffi.proto('void AudioControlCallback(void *opaque, int64_t pts)'),
    playAudio: koffi.proto('void AudioPlayCallback(void *opaque, void *samples, unsigned int count, int64_t pts)'),
}

export const VlcEvent = { PLAYING: 260, END_REACHED: 265, ENCOUNTERED_ERROR: 266, POSITION_CHANGED: 268, ES_ADDED: 276 }

// Callbacks wait for Node's main thread, possibly while libVLC holds a lock, so calls on a running player are asynchronous.
const bindAsync = (signature) => promisify(library.func(signature).async)

export const libvlc = {
    getClockUs: library.func('int64_t libvlc_clock()'),
    createInstance: bindAsync('void *libvlc_new(int, const char **)'),
    releaseInstance: bindAsync('void libvlc_release(void *)'),
    createMedia: library.func('void *libvlc_media_new_location(void *, const char *)'),
    addMediaOption: library.func('void libvlc_media_add_option(void *, const char *)'),
    releaseMedia: library.func('void libvlc_media_release(void *)'),
    createPlayer: library.func('void *libvlc_media_player_new_from_media(void *)'),
    releasePlayer: bindAsync('void libvlc_media_player_release(void *)'),
    getEventManager: library.func('void *libvlc_media_player_event_manager(void *)'),
    attachEvent: library.func('int libvlc_event_attach(void *, int, EventCallback *, void *)'),
    setVideoCallbacks: library.func(
        'void libvlc_video_set_callbacks(void *, LockCallback *, void *, DisplayCallback *, void *)',
    ),
    setVideoFormat: library.func(
        'void libvlc_video_set_format(void *, const char *, unsigned int, unsigned int, unsigned int)',
    ),
    setAudioCallbacks: library.func(
        'void libvlc_audio_set_callbacks(void *, AudioPlayCallback *, AudioControlCallback *, AudioControlCallback *, ' +
            'AudioControlCallback *, void *, void *)',
    ),
    setAudioFormat: library.func('void libvlc_audio_set_format(void *, const char *, unsigned int, unsigned int)'),
    play: bindAsync('int libvlc_media_player_play(void *)'),
    stop: bindAsync('void libvlc_media_player_stop(void *)'),
    setPause: bindAsync('void libvlc_media_player_set_pause(void *, int)'),
    getPosition: bindAsync('float libvlc_media_player_get_position(void *)'),
    setPosition: bindAsync('void libvlc_media_player_set_position(void *, float)'),
    getTime: bindAsync('int64_t libvlc_media_player_get_time(void *)'),
    setTime: bindAsync('void libvlc_media_player_set_time(void *, int64_t)'),
    releaseTrackList: library.func('void libvlc_track_description_list_release(void *)'),
    listTracks: {
        audio: bindAsync('void *libvlc_audio_get_track_description(void *)'),
        video: bindAsync('void *libvlc_video_get_track_description(void *)'),
        subtitle: bindAsync('void *libvlc_video_get_spu_description(void *)'),
    },
    setTrack: {
        audio: bindAsync('int libvlc_audio_set_track(void *, int)'),
        video: bindAsync('int libvlc_video_set_track(void *, int)'),
        subtitle: bindAsync('int libvlc_video_set_spu(void *, int)'),
    },
}
