const MAX_PHONE_WIDTH = 600;

if (window.innerWidth > MAX_PHONE_WIDTH) {
  // Inside an iframe, window dimensions and modals have the size of the phone frame.
  const frame = document.createElement('iframe');
  frame.className = 'phone';
  frame.title = 'Tolka';
  frame.src = window.location.href;
  document.getElementById('root')?.append(frame);
} else {
  import('./main');
}
