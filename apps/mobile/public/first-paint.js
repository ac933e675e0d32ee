// The blank page takes the stored theme while the app loads.
{
  const { theme } = JSON.parse(localStorage.getItem('theme'))?.state ?? {};
  if (theme === 'light' || theme === 'dark') document.documentElement.style.colorScheme = theme;
}
