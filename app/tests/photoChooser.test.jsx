/** The choice of camera or library, when the camera is denied or a file is no photo. */
import { render, screen, userEvent } from "@testing-library/react-native";
import PhotoChooser from "../../components/photos/PhotoChooser.jsx";
import { ServicesContext } from "../../hooks/data/useServices.js";
import { ThemeContext } from "../../hooks/theme/useTheme.js";
import { buildTheme } from "../../src/styles/buildTheme.js";

function show(pick) {
	const onPick = jest.fn();
	render(
		<ThemeContext value={buildTheme({ scheme: "dark", textSize: "normal" })}>
			<ServicesContext value={{ photos: { pick } }}>
				<PhotoChooser onPick={onPick} />
			</ServicesContext>
		</ThemeContext>,
	);
	return onPick;
}

const tap = (label) => userEvent.press(screen.getByText(label));

test("a denied camera is explained, and the library still works", async () => {
	const onPick = show(async (source) => {
		if (source === "library") return { uri: "file:///proof.jpg" };
		throw Object.assign(new Error("Allow the camera in Settings."), { code: "camera-denied" });
	});
	await tap("Take photo");
	expect(await screen.findByText("Allow the camera in Settings.")).toBeOnTheScreen();
	await tap("Choose photo");
	expect(onPick.mock.calls).toEqual([[{ uri: "file:///proof.jpg" }]]);
	expect(screen.queryByText("Allow the camera in Settings.")).toBeNull();
});

test("a file that is no photo is refused in plain words", async () => {
	const onPick = show(() => Promise.reject(new Error("ERR_IMAGE_LOADING_FAILED")));
	await tap("Choose photo");
	expect(await screen.findByText(/can't be opened as a photo/)).toBeOnTheScreen();
	expect(onPick).not.toHaveBeenCalled();
});
