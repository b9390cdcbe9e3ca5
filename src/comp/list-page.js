import { ItemList } from './item-list.js'
import { KeyboardSafeView } from './keyboard-safe-view.js'
import { useContentStyle } from './use-content-style.js'

export function ListPage(listProps) {
    return (
        <KeyboardSafeView>
            <ItemList contentContainerStyle={useContentStyle()} {...listProps} />
        </KeyboardSafeView>
    )
}
