export const button = (scope, name) => scope.getByRole("button", { name, exact: true });

export const field = (scope, name) => scope.getByRole("textbox", { name, exact: true });

export const showTab = (page, name) => page.getByRole("tab", { name }).click();

/** Answers the question that is open. */
export const agree = (page, name) => button(page.getByRole("alertdialog"), name).click();

export async function openFromAccount(page, name) {
  await showTab(page, /Account|Účet/);
  await button(page, name).click();
}
