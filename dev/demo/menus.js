const dish = (name, unitPrice, ...modifiers) => ({ name, unitPrice, modifiers });

export const GRILL_MENU = {
	mains: [
		dish("Ember burger", 1450, "No onion", "Extra pickles", "Well done"),
		dish("Half charcoal chicken", 1600, "Lemon and herb", "Hot harissa"),
		dish("Lamb kofta flatbread", 1350, "No chilli", "Extra yoghurt"),
		dish("Fig and goat's cheese pizza", 1400, "Gluten-free base", "Hot honey"),
		dish("Margherita", 1100, "Extra basil", "Vegan cheese"),
		dish("Smoked aubergine bowl", 1250, "Dressing on the side"),
		dish("Grilled sea bream", 1890),
	],
	extras: [
		dish("Rosemary fries", 450, "No salt", "Garlic mayo"),
		dish("Charred greens", 550),
		dish("Halloumi bites", 650),
		dish("Burnt honey cheesecake", 690),
		dish("House lemonade", 350, "No ice"),
	],
};

export const BISTRO_MENU = {
	mains: [
		dish("Galette complète", 1150, "Œuf brouillé", "Sans jambon"),
		dish("Galette chèvre et miel", 1250, "Sans noix"),
		dish("Galette forestière", 1290),
	],
	extras: [
		dish("Crêpe caramel beurre salé", 650, "Chantilly"),
		dish("Crème brûlée", 700),
		dish("Bolée de cidre", 450),
	],
};

export const DINER_MENU = {
	mains: [
		dish("Pastrami on rye", 1895, "Extra mustard", "Toasted"),
		dish("Patty melt", 1650, "No onions"),
		dish("Cobb salad", 1575, "Dressing on the side"),
	],
	extras: [dish("Onion rings", 695), dish("Key lime pie", 850), dish("Egg cream", 525)],
};

export const RAMEN_MENU = {
	mains: [
		dish("醤油ラーメン", 980, "麺かため", "ネギ抜き"),
		dish("味噌ラーメン", 1100, "辛さ増し"),
		dish("つけ麺", 1250),
	],
	extras: [dish("餃子", 480), dish("鶏の唐揚げ", 580), dish("麦茶", 250)],
};
