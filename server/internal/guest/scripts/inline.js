{
  const { classList } = document.documentElement;
  const showContent = () => classList.remove('is-font-loading');
  classList.add('has-script', 'is-font-loading');
  Promise.all([...document.fonts].map(font => font.load())).then(
    showContent,
    showContent,
  );
  // After 3 seconds, font-display: fallback no longer changes the font.
  setTimeout(showContent, 3000);
}
