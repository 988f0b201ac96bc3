/** A handle at the screen's edge that opens the test logins, the mail inbox and the billing outcome. */
import { QueryClient, useQuery } from "@tanstack/react-query";
import axios from "axios";
import { useState } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { BILLING_OUTCOMES, billingOutcome, setBillingOutcome } from "./standIns/fakeBilling.js";
import { TEST_LOGINS } from "./demo/testLogins.js";

const queryClient = new QueryClient();

export default function DevPanel({ apiUrl, children }) {
	const [open, setOpen] = useState(false);
	const close = () => setOpen(false);

	return (
		<View style={styles.fill}>
			{children}
			<Pressable
				role="button"
				aria-label="Open the dev panel"
				hitSlop={{ left: 8, top: 8, bottom: 8 }}
				onPress={() => setOpen(true)}
				style={styles.handle}
			/>
			<Modal transparent visible={open} onRequestClose={close}>
				<View style={styles.backdrop}>
					<View style={styles.panel}>
						<ScrollView contentContainerStyle={styles.sections}>
							<Section title="Test logins">
								{TEST_LOGINS.map(({ email, label }) => (
									<Entry key={email} title={email} detail={label} />
								))}
							</Section>
							<Section title="The next purchase will">
								<BillingOutcomes />
							</Section>
							<Section title="Mail">
								<Inbox apiUrl={apiUrl} />
							</Section>
						</ScrollView>
						<View style={styles.row}>
							<Choice role="button" label="Close" onPress={close} />
						</View>
					</View>
				</View>
			</Modal>
		</View>
	);
}

function BillingOutcomes() {
	const [chosen, setChosen] = useState(billingOutcome);

	function choose(outcome) {
		setBillingOutcome(outcome);
		setChosen(outcome);
	}

	return (
		<View role="radiogroup" style={styles.row}>
			{BILLING_OUTCOMES.map((outcome) => (
				<Choice
					key={outcome}
					role="radio"
					label={outcome}
					checked={outcome === chosen}
					onPress={() => choose(outcome)}
				/>
			))}
		</View>
	);
}

function Inbox({ apiUrl }) {
	const { data: mails = [], isError } = useQuery(
		{
			queryKey: ["inbox", apiUrl],
			queryFn: async () => (await axios.get(`${apiUrl}/dev/inbox`)).data,
			refetchInterval: 2000,
			retry: false,
		},
		queryClient,
	);

	if (isError) return <Text style={styles.detail}>The dev server at {apiUrl} gave no answer.</Text>;
	if (mails.length === 0) return <Text style={styles.detail}>Sign-in codes arrive here.</Text>;
	return mails.map(({ to, subject, text }, index) => (
		<Entry key={mails.length - index} title={subject} detail={`To ${to}\n${text}`} />
	));
}

function Section({ title, children }) {
	return (
		<View style={styles.section}>
			<Text role="heading" style={styles.heading}>
				{title}
			</Text>
			{children}
		</View>
	);
}

function Entry({ title, detail }) {
	return (
		<View>
			<Text selectable style={styles.text}>
				{title}
			</Text>
			<Text selectable style={styles.detail}>
				{detail}
			</Text>
		</View>
	);
}

function Choice({ role, label, checked, onPress }) {
	return (
		<Pressable
			role={role}
			aria-checked={checked}
			onPress={onPress}
			style={({ pressed }) => [styles.choice, (checked || pressed) && styles.chosen]}
		>
			<Text style={styles.text}>{label}</Text>
		</Pressable>
	);
}

// Violet, which the app never uses, so that nobody takes this for part of it.
const VIOLET = "#6D28D9";

const styles = StyleSheet.create({
	fill: { flex: 1 },
	handle: {
		position: "absolute",
		top: "40%",
		right: 0,
		width: 12,
		height: 56,
		borderTopLeftRadius: 8,
		borderBottomLeftRadius: 8,
		backgroundColor: VIOLET,
	},
	backdrop: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		padding: 16,
		backgroundColor: "#000000AA",
	},
	panel: {
		width: "100%",
		maxWidth: 440,
		maxHeight: "85%",
		gap: 16,
		padding: 16,
		borderRadius: 12,
		backgroundColor: "#1C1730",
	},
	sections: { gap: 20 },
	section: { gap: 10 },
	heading: { color: "#C4B5FD", fontSize: 12, fontWeight: "700", textTransform: "uppercase" },
	text: { color: "#FFFFFF", fontSize: 15, fontWeight: "600" },
	detail: { color: "#CBC5DE", fontSize: 13 },
	row: { flexDirection: "row", gap: 8 },
	choice: {
		flex: 1,
		minHeight: 44,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1,
		borderRadius: 8,
		borderColor: VIOLET,
	},
	chosen: { backgroundColor: VIOLET },
});
