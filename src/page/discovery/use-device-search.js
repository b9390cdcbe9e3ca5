import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { useSnapshot } from 'valtio'
import { useHouseholdState, useServices } from '../../comp/services.js'

function useFoundDeviceAnnouncements(devices) {
    const { screenReader } = useServices()
    const announcedIdsRef = useRef(new Set())
    useEffect(() => {
        for (const { id, name } of devices) {
            if (!announcedIdsRef.current.has(id)) screenReader.announce(`Found ${name}`, { shouldQueue: true })
            announcedIdsRef.current.add(id)
        }
    }, [screenReader, devices])
}

/** Searches while the screen is visible, and again after iOS's local-network prompt, which makes the app inactive. */
export function useDeviceSearch() {
    const { household } = useServices()
    const { appState, network } = useHouseholdState()
    const [search] = useState(() => household.createDeviceSearch())
    const { devices, progress, isSearching, isInitialResultDue } = useSnapshot(search.state)
    const shouldSearch = useIsFocused() && appState === 'active' && network.isOnLan
    useFoundDeviceAnnouncements(devices)

    useEffect(() => search.clearResults(), [search, network.ipAddress])
    useEffect(() => {
        if (shouldSearch) search.start()
        return () => search.stop()
    }, [search, shouldSearch, network.ipAddress])

    function restartSearch() {
        search.clearResults()
        search.start()
    }

    return { devices, progress, isSearching, isInitialResultDue, restartSearch }
}
