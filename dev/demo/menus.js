const dishIn =
	(category) =>
	(name, unitPrice, ...modifiers) => ({ name, unitPrice, modifiers, category });
const [main, side, dessert, drink] = ["Mains", "Sides", "Desserts", "Drinks"].map(dishIn);

export const GRILL_MENU = {
	mains: [
		main("Ember burger", 1450, "No onion", "Extra pickles", "Well done"),
		main("Half charcoal chicken", 1600, "Lemon and herb", "Hot harissa"),
		main("Lamb kofta flatbread", 1350, "No chilli", "Extra yoghurt"),
		main("Fig and goat's cheese pizza", 1400, "Gluten-free base", "Hot honey"),
		main("Margherita", 1100, "Extra basil", "Vegan cheese"),
		main("Smoked aubergine bowl", 1250, "Dressing on the side"),
		main("Grilled sea bream", 1890),
	],
	extras: [
		side("Rosemary fries", 450, "No salt", "Garlic mayo"),
		side("Charred greens", 550),
		side("Halloumi bites", 650),
		dessert("Burnt honey cheesecake", 690),
		drink("House lemonade", 350, "No ice"),
	],
};

export const BISTRO_MENU = {
	mains: [
		main("Galette complète", 1150, "Œuf brouillé", "Sans jambon"),
		main("Galette chèvre et miel", 1250, "Sans noix"),
		main("Galette forestière", 1290),
	],
	extras: [
		dessert("Crêpe caramel beurre salé", 650, "Chantilly"),
		dessert("Crème brûlée", 700),
		drink("Bolée de cidre", 450),
	],
};

export const DINER_MENU = {
	mains: [
		main("Pastrami on rye", 1895, "Extra mustard", "Toasted"),
		main("Patty melt", 1650, "No onions"),
		main("Cobb salad", 1575, "Dressing on the side"),
	],
	extras: [side("Onion rings", 695), dessert("Key lime pie", 850), drink("Egg cream", 525)],
};

export const RAMEN_MENU = {
	mains: [
		main("醤油ラーメン", 980, "麺かため", "ネギ抜き"),
		main("味噌ラーメン", 1100, "辛さ増し"),
		main("つけ麺", 1250),
	],
	extras: [side("餃子", 480), side("鶏の唐揚げ", 580), drink("麦茶", 250)],
};
