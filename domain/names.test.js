import { isSameName } from "./names.js";

test.each([
	["Pad Thai", " pad  thai "],
	["Pad Thai", "PADTHAI"],
	["Crème brûlée", "CRÈME BRÛLÉE".normalize("NFD")],
	["Weißwurst", "WEISSWURST"],
	["Μουσακάς", "ΜΟΥΣΑΚΑΣ"],
	["İskender", "iskender"],
	["ıspanak", "ISPANAK"],
	["Борщ", "БОРЩ"],
	["牛肉面", "牛肉\u3000面"],
	["ラーメン", "ﾗｰﾒﾝ"],
	["ผัดไทย", "ผัด\u200Bไทย"],
	["شاورما", "\u200Fشاورما"],
])("%s is %s", (first, second) => {
	expect(isSameName(first, second)).toBe(true);
});

test.each([
	["dừa", "dứa"],
	["汤", "糖"],
	["pâte", "pâté"],
	["パン", "バン"],
	["ข้าว", "ขาว"],
	["Cola", "Cola Zero"],
	["Menu 1 2", "Menu 12"],
	["🍕", "🍔"],
])("%s is not %s", (first, second) => {
	expect(isSameName(first, second)).toBe(false);
});
