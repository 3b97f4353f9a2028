import { createSystemPrompt } from "./systemPrompt.ts";

test("the prompt lists the dates of 春节 up to this year's", () => {
  const prompt = createSystemPrompt({ today: "2027-01-08", shareNasPaths: [], resultLines: [] });

  expect(prompt).toContain(
    "2022-02-01, 2023-01-22, 2024-02-10, 2025-01-29, 2026-02-17, 2027-02-06\n",
  );
});
