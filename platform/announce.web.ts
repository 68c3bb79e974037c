// react-native-web's announcements do nothing. A live region must be in the
// page before its text changes.
const region = document.createElement("div");
region.setAttribute("aria-live", "polite");
region.style.cssText =
  "position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";
document.body.append(region);

export function announce(text: string): void {
  region.textContent = text;
}

/** The browser already reads an element whose role is alert or status. */
export function announceLiveRegion(_text: string): void {}
