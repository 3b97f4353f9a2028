import { compareFileNames, sortByFileName } from "./fileNameOrder.ts";

test.each([
  [["第1集.mp4", "第2集.mp4", "第10集.mp4"]],
  [["第一集.mp4", "第二集.mp4", "第十集.mp4", "第十一集.mp4", "第二十集.mp4", "第一百零一集.mp4"]],
  [["第 1 集.mp4", "第２集.mp4", "第三集.mp4", "第04集.mp4"]],
  [["西游记（上）.mkv", "西游记（中）.mkv", "西游记（下）.mkv"]],
  [["show.S01E02.mkv", "Show.s01e10.mkv", "show.S02E01.mkv"]],
  [["IMG.jpg", "IMG (1).jpg", "IMG (10).jpg"]],
])("compareFileNames orders %j", (expected) => {
  expect([...expected].reverse().sort(compareFileNames)).toEqual(expected);
});

test("compareFileNames distinguishes names that differ only in zero padding", () => {
  expect(compareFileNames("01.mp4", "1.mp4")).not.toBe(0);
});

test("sortByFileName sorts items by their name", () => {
  expect(sortByFileName([{ name: "10" }, { name: "9" }])).toEqual([{ name: "9" }, { name: "10" }]);
});
