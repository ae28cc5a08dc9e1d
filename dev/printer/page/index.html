<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Virtual printers · Passbell</title>
		<link rel="icon" href="data:," />
		<link rel="stylesheet" href="printers.css" />
		<script type="module" src="printers.js"></script>
	</head>
	<body>
		<main></main>
		<template>
			<section>
				<h2></h2>
				<p class="address"></p>
				<form>
					<select name="model" aria-label="Model"></select>
					<label><input type="checkbox" name="isUnplugged" /> Unplugged</label>
					<label><input type="checkbox" name="isOutOfPaper" /> Out of paper</label>
					<label><input type="checkbox" name="isPaperLow" /> Paper low</label>
					<label><input type="checkbox" name="isCoverOpen" /> Cover open</label>
					<label><input type="checkbox" name="isAboutToRunOut" /> Runs out mid-ticket</label>
				</form>
				<div class="papers"></div>
			</section>
		</template>
	</body>
</html>
