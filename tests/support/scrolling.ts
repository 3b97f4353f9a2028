import { act, fireEvent, screen } from "@testing-library/react-native";

/** The height that the test setup reports for every FlashList row. */
const ROW_HEIGHT = 56;

/** Scrolls the list that shows `visibleText` until the row at `rowIndex` is at its top. */
export async function scrollToRow(visibleText: string, rowIndex: number) {
  const nativeEvent = {
    contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
    contentSize: { width: 390, height: 0 },
    layoutMeasurement: { width: 390, height: 800 },
  };
  const row = await screen.findByText(visibleText);
  await act(async () => fireEvent.scroll(row, { nativeEvent }));
}
