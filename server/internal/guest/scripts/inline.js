{
  const { classList } = document.documentElement;
  const showHeading = () => classList.remove('is-font-loading');
  classList.add('has-script', 'is-font-loading');
  Promise.all([...document.fonts].map(font => font.load())).then(
    showHeading,
    showHeading,
  );
  setTimeout(showHeading, 3000);
}
