import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export function pressTab(name: string) {
  return pressControl("tab", name);
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function setSwitch(label: string, value: boolean) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, "valueChange", value));
}

export async function submitSignInForm({ name, password }) {
  await fillField("用户名", name);
  await fillField("密码", password);
  await pressButton("登录");
}
