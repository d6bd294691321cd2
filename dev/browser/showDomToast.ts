const TOAST_DURATION_MS = 3500;

export function showDomToast(message: string): void {
    document.querySelector('.toast')?.remove();
    const toast = document.createElement('div');
    toast.className = 'toast';
    toast.role = 'status';
    toast.textContent = message;
    document.body.append(toast);
    setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}
