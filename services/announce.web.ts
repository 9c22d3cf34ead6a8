const region = document.body.appendChild(document.createElement('div'));
region.id = 'announcements';
region.role = 'status';
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%);contain:strict';

/** Has the screen reader say this, if one is running. */
export function announce(message: string) {
  region.textContent = message;
}
