import { createContext, use } from 'react'
import { useSnapshot } from 'valtio'

export const ServicesContext = createContext(null)

export function useServices() {
    return use(ServicesContext)
}

/** The caller renders again only when a field that it has read changes. */
export function useHouseholdState() {
    return useSnapshot(useServices().household.state)
}

export function useSession() {
    return useSnapshot(useServices().player.session)
}

export function useControls() {
    return useServices().player.controls
}
