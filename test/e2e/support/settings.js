export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const openSettings = async (page) => {
  await page.getByTestId('clasp').click();
  await page.getByTestId('settings').click();
};

/** Opens the screen or dialog behind the Settings button named `buttonName`. */
export const openFromSettings = async (page, buttonName) => {
  await openSettings(page);
  await getButton(page, buttonName).click();
};
