import { Platform } from "react-native";

/**
 * This platform's real services. Each `on…`, and `guardExit`, returns the function that stops it.
 *   storage    getAllKeys(), getItems(keys) → texts by key, update(keys, texts → changes) as one
 *              durable transaction, onOutsideChange(keys), askToPersist(), isPersistent();
 *              local, a browser's localStorage, or null
 *   files      pick(type) → {name, size, arrayBuffer()} or null; pickSeveral() → a list of them;
 *              share({name, mimeType, text | base64});
 *              scalePicture(file, size → sizes) → a JPEG in base64 at each of the sizes;
 *              onDrop({onHover(isOver), onFiles(files)}), for files that are dragged onto the window
 *   printer    print({title, html, widthMm, heightMm}); sharePdf(the same), or null in a browser
 *   display    takeOver() fills the screen and keeps it lit, and returns what stops it;
 *              toggleFullScreen(), or null; reducesMotion()
 *   previews   find(path) → uri or null, write(path, base64), remove(path); null in a browser
 *   clipboard  copy(text) → whether it surely worked; paste() → text
 *   links      siteUrl or null, linkTo(fragment), hasLaunchLink, takeLaunchUrl() (only once), onUrl(url)
 *   lifecycle  windowId (kept through a reload), openWindowIds(), onVisibilityChange, guardExit()
 *   device     hasMouse; sitePath, which is null on a phone
 *   locales    preferred() → the device's, best first; declare(locale) of the words on the page
 *   viewer     Host, the component that runs the 3D page; loadPage() → its HTML; other deadlines, if any
 *   compute    run(name, input, {signal, onProgress}); on phones also Host, which the app renders
 *   haptics    tick(), thud(), success(), failure()
 *   keyboard   isTyping(), onKey(combo, {isTyping})
 * Beside them are the list of languages, newId(), and nextRelease: a promise of `{install}`, or of null.
 */
export const createServices = () =>
  // With `import`, each platform's script would carry the other's services too.
  Platform.OS === "web"
    ? require("./browser/index.js").createBrowserServices()
    : require("./phone/index.js").createPhoneServices();
