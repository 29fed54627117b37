// Loads ahead of the app, so that a tap on the page's own Welcome screen counts. `hideSplash`
// reads the choice. Anyone who has been here before has the app at hand, and may be signed in.
const splash = document.getElementById('splash');
if (splash && location.pathname === '/' && localStorage.length === 0) {
  splash.classList.add('live');
  splash.addEventListener('click', ({ target }) => {
    if (!(target instanceof HTMLButtonElement)) return;
    for (const button of splash.querySelectorAll('button'))
      button.ariaBusy = String(button === target);
  });
}
